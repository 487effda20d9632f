/** Two labels are the same note, scene or brand when their keys are equal. */
export const labelKey = (label: string): string => label.trim().toLowerCase();

/** Trims, drops blanks, and keeps the first spelling of each label. */
export function uniqueLabels(labels: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const label of labels) {
    const key = labelKey(label);
    if (key && !byKey.has(key)) {
      byKey.set(key, label.trim());
    }
  }
  return [...byKey.values()];
}

/** Splits a typed or pasted list at commas of any script, and at line ends. */
export const splitLabels = (text: string): string[] => text.split(/[,，、،\n]/);
