import base64 from 'base64-js';
import { createLayers } from './network.js';

// Weights are stored as signed bytes in base64, with one scale a layer.

const rounded = (value) => Number(value.toPrecision(4));

export function packLayers(layers) {
  return layers.map(({ weights, biases }) => {
    const scale = rounded(weights.reduce((top, weight) => Math.max(top, Math.abs(weight)), 0) / 127);
    const bytes = Uint8Array.from(weights, (weight) => Math.round(weight / scale));
    return { scale, biases: Array.from(biases, rounded), weights: base64.fromByteArray(bytes) };
  });
}

export function unpackLayers(packed, plan) {
  const layers = createLayers(plan);
  layers.forEach((layer, index) => {
    const { scale, biases, weights } = packed[index];
    const bytes = new Int8Array(base64.toByteArray(weights).buffer);
    for (let at = 0; at < bytes.length; at += 1) layer.weights[at] = bytes[at] * scale;
    layer.biases.set(biases);
  });
  return layers;
}
