/** The combustion of ethylene. It is not a daily equation, so the guide reveals no answer. */
export const EXAMPLE_EQUATION = {
  reactants: [
    { formula: 'C₂H₄', atoms: { C: 2, H: 4 } },
    { formula: 'O₂', atoms: { O: 2 } },
  ],
  products: [
    { formula: 'CO₂', atoms: { C: 1, O: 2 } },
    { formula: 'H₂O', atoms: { H: 2, O: 1 } },
  ],
};

export const EXAMPLE_STEPS = [
  { name: 'count', coefficients: [1, 1, 1, 1] },
  { name: 'carbon', coefficients: [1, 1, 2, 1] },
  { name: 'hydrogen', coefficients: [1, 1, 2, 2] },
  { name: 'oxygen', coefficients: [1, 3, 2, 2] },
];
