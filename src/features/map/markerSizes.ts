// In points. A pin's height includes its tail, whose tip marks the place.
export const PIN_SIZE = { width: 34, height: 40 };
export const SELECTED_PIN_SIZE = { width: 46, height: 54 };
export const CLUSTER_SIZE = { width: 40, height: 40 };
