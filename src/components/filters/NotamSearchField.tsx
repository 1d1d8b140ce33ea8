import type { ReactNode } from 'react';

import { SearchField } from '@/components/ui/TextField';

const MAX_SEARCH_LENGTH = 100;

interface NotamSearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function NotamSearchField(props: NotamSearchFieldProps): ReactNode {
  return <SearchField placeholder="Search text or NOTAM ID" maxLength={MAX_SEARCH_LENGTH} {...props} />;
}
