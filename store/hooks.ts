import type { Action, UnsubscribeListener } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './types';

/** The listener middleware answers `addListener` with the unsubscribe function. */
type ListenerDispatch = (
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener;

export const useAppDispatch = useDispatch.withTypes<
  ListenerDispatch & AppDispatch
>();
export const useAppSelector = useSelector.withTypes<RootState>();
