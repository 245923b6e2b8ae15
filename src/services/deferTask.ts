/** Runs `task` after the screen has settled. Returns a function that cancels it. */
export type DeferTask = (task: () => void) => () => void;

/** Outlasts the animation that follows a tap. */
const DELAY_MS = 250;

export const deferTask: DeferTask = (task) => {
  const timeoutId = setTimeout(task, DELAY_MS);
  return () => clearTimeout(timeoutId);
};
