// Not `display: none`, which destroys native views, and with them a payment page that is half filled in.
export const outOfReach = { style: { flex: 1, opacity: 0, pointerEvents: 'none' } };
