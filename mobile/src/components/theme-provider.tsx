import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/domain/settings';
import { ColorSchemeContext } from '@/hooks/use-theme';

type Props = { choice: ThemeChoice; children: ReactNode };

export function ThemeProvider({ choice, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={choice === 'system' ? systemScheme : choice}>
      {children}
    </ColorSchemeContext>
  );
}
