/** Which marker lies on top. Only during a ride may the user's own dot hide a bead. */
export const STACKING = { ahead: 0, reached: 0, active: 1000, puck: 2000, outsideRide: 3000 };
