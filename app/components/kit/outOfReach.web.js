// `inert` also keeps the Tab key and the browser's search out.
export const outOfReach = { inert: true, style: { flex: 1, opacity: 0, visibility: 'hidden' } };
