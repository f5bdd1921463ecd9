/** Which marker lies on top. In an editor the user's own dot must not hide a bead. */
export const STACKING = { ahead: 0, reached: 0, active: 1000, puck: 2000, editable: 3000 };
