export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
export const mean = (numbers) => sum(numbers) / numbers.length;

export const halved = (elapsed, halfLife) => 0.5 ** (Math.max(0, elapsed) / halfLife);
export const logistic = (logOdds) => 1 / (1 + Math.exp(-logOdds));

/** The first of those with the highest score. */
export function best(list, scoreOf) {
  const scores = list.map(scoreOf);
  return list[scores.indexOf(Math.max(...scores))];
}
