/** Forwards whole percentages only: a file has thousands of chunks, and each report re-renders. */
export function throttleProgress(
  onProgress: (fraction: number) => void,
): (fraction: number) => void {
  let reportedPercentage = 0;
  return (fraction) => {
    const percentage = Math.floor(fraction * 100);
    if (percentage === reportedPercentage) return;
    reportedPercentage = percentage;
    onProgress(percentage / 100);
  };
}
