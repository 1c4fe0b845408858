interface StepListeners<Progress, Result> {
  onProgress: (progress: Progress) => void;
  onComplete: (result: Result) => void;
}

/** Runs steps to its end, letting the UI update after each one. Returns the cancel function. */
export const runSteps = <Progress, Result>(
  steps: Generator<Progress, Result>,
  {onProgress, onComplete}: StepListeners<Progress, Result>,
): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;

  const runNextStep = () => {
    const step = steps.next();
    if (step.done) {
      onComplete(step.value);
    } else {
      onProgress(step.value);
      timer = setTimeout(runNextStep, 0);
    }
  };

  runNextStep();
  return () => clearTimeout(timer);
};
