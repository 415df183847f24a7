import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Platform } from './ports';
import type { Dispatch, RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function usePlatform(): Platform {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_, __, { platform }) => platform), [dispatch]);
}
