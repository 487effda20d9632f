/** A journal has one writer, as on a phone. `onTakenOver` runs when a later tab opens it. */
export const takeOverFromOtherTabs = (
  journal: string,
  onTakenOver: () => void,
) =>
  new Promise<void>(held => {
    navigator.locks
      .request(journal, { steal: true }, () => new Promise(() => held()))
      .catch(onTakenOver);
  });
