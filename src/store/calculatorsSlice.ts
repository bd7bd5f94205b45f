import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type CalculatorInputs,
  DEFAULT_CALCULATOR_INPUTS,
} from '@/domain/calculators/calculatorInputs';

import { documentsLoaded } from './storage/storageSlice';

export const calculatorsSlice = createSlice({
  name: 'calculators',
  initialState: DEFAULT_CALCULATOR_INPUTS,
  reducers: {
    calculatorInputsChanged(state, { payload }: PayloadAction<Partial<CalculatorInputs>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(documentsLoaded, (_, { payload }) => payload.calculators),
});

export const { calculatorInputsChanged } = calculatorsSlice.actions;
