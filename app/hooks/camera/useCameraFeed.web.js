import { useEffect, useRef, useState } from 'react';

const FACING_MODES = { back: 'environment', front: 'user' };
const WANTED_SIZE = { width: { ideal: 1920 }, height: { ideal: 1440 } };
const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED = { ...COVER, transform: 'scaleX(-1)' };

const openStream = async (facing) =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: FACING_MODES[facing], ...WANTED_SIZE } });

/** expo-camera's web build asks for no size and so gets 640×480, too coarse to read a passport or to print. */
export function useCameraFeed({ facing, torch }) {
  const video = useRef(null);
  const [status, setStatus] = useState('starting');
  const [track, setTrack] = useState(null);
  const hasTorch = Boolean(track?.getCapabilities?.().torch);

  useEffect(() => {
    let isCurrent = true;
    const opening = openStream(facing);
    opening.then(
      (stream) => {
        if (!isCurrent) return;
        const [opened] = stream.getVideoTracks();
        opened.onended = () => setStatus('unavailable');
        video.current.srcObject = stream;
        setTrack(opened);
      },
      () => setStatus('unavailable'),
    );
    return () => {
      isCurrent = false;
      opening.then((stream) => stream.getTracks().forEach((each) => each.stop())).catch(() => {});
    };
  }, [facing]);

  useEffect(() => {
    // A hot or nearly empty phone may refuse the torch, and the photo can still be taken.
    if (hasTorch) track.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [hasTorch, track, torch]);

  async function takePhoto() {
    const { videoWidth: width, videoHeight: height } = video.current;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d', { willReadFrequently: true }).drawImage(video.current, 0, 0);
    return {
      // Whoever can work from the canvas is spared a JPEG's encoding and decoding.
      canvas,
      get uri() {
        return canvas.toDataURL('image/jpeg', 0.92);
      },
      release: () => (canvas.width = 0),
    };
  }

  const preview = (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={facing === 'front' ? MIRRORED : COVER}
      onPlaying={() => setStatus('ready')}
    />
  );
  return { preview, status, hasTorch, takePhoto };
}
