import { createSlice } from '@reduxjs/toolkit';

const initialState: { byUserId: Record<string, unknown> } = { byUserId: {} };

export default createSlice({ name: 'cart', initialState, reducers: {} })
  .reducer;
