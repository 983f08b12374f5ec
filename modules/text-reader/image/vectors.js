// Points and vectors are {x, y}, with y growing downwards.

export const plus = (a, b, times = 1) => ({ x: a.x + b.x * times, y: a.y + b.y * times });
export const minus = (a, b) => plus(a, b, -1);
export const scaled = ({ x, y }, times) => ({ x: x * times, y: y * times });
export const lengthOf = ({ x, y }) => Math.sqrt(x * x + y * y);
export const distance = (a, b) => lengthOf(minus(a, b));
/** The point that lies this share of the way from a to b. */
export const towards = (a, b, share) => plus(a, minus(b, a), share);
/** A quarter turn clockwise: from a line's direction to the way down the page. */
export const quarterTurn = ({ x, y }) => ({ x: -y, y: x });
