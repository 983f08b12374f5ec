/** Runs the rest of a signed-in request in its account's queue for this sort of work. */
export const paced = (pacing, sort) => (c, next) => pacing.run(`${sort} ${c.var.user.id}`, next);
