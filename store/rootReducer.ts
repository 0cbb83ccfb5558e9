import { combineReducers } from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import applicationReducer from './application';
import cartReducer from './cart';
import { codeChecksSlice } from './codeChecks';
import labelsReducer from './labels';
import { networkSlice } from './network';
import type { Persistence } from './persistence';
import { preferencesSlice } from './preferences';
import { privateQueriesSlice, publicQueriesSlice } from './savedQueries';
import { sessionSlice } from './session';
import { storageStatusSlice } from './storageStatus';

export function createRootReducer({ persistSlice }: Persistence) {
  return combineReducers({
    api: baseApi.reducer,
    network: networkSlice.reducer,
    storageStatus: storageStatusSlice.reducer,
    session: persistSlice('session', sessionSlice.reducer),
    preferences: persistSlice('preferences', preferencesSlice.reducer),
    cart: persistSlice('cart', cartReducer),
    labels: persistSlice('labels', labelsReducer),
    application: persistSlice('application', applicationReducer),
    codeChecks: persistSlice('codeChecks', codeChecksSlice.reducer),
    publicQueries: persistSlice('publicQueries', publicQueriesSlice.reducer),
    privateQueries: persistSlice('privateQueries', privateQueriesSlice.reducer),
  });
}
