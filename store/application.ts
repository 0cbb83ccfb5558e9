import { createSlice } from '@reduxjs/toolkit';

const initialState: { receipt: object | null } = { receipt: null };

export default createSlice({ name: 'application', initialState, reducers: {} })
  .reducer;
