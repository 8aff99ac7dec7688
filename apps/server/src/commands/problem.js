/** Something that the operator can put right. It is printed as one line, without a stack. */
export class StartProblem extends Error {}

/** A `catch` handler that turns a failure into a problem: `summary`, then the cause. */
export const explainedBy = (summary) => (error) => {
  throw new StartProblem(`${summary}: ${error.message || error.code}`);
};
