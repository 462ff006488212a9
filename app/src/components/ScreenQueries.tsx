import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { QueryClientContext } from '@tanstack/react-query';
import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { refetcher, screenClient } from '../api/queryClient';

const catchUp = () => refetcher.refetchShown();

/** While a screen is hidden or covered, what others change is not fetched for it. */
export function ScreenQueries({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [client] = useState(() => screenClient(() => navigation.isFocused()));
  useFocusEffect(catchUp);
  return <QueryClientContext value={client}>{children}</QueryClientContext>;
}
