import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/flex';
import { ListGroupItem } from '@/components/list-group-item';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen, SCREEN_LIST_PROPS } from '@/components/screen';
import { StackHeader } from '@/components/stack-screen';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/layout';
import { searchCurrencies } from '@/domain/currency';
import { useAction } from '@/hooks/use-action';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';

export function CurrencyPage(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { settings } = useServices();
  const { currency: selectedCode } = useSettings();
  const { locale } = useFormatter();
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [selectedCode, locale.currency]);

  const selectAction = useAction(async (currency: string) => {
    await settings.updateSettings({ currency });
    navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader title="Currency" />
      <Column gap="xs" style={styles.search}>
        <TextField
          label="Search currencies"
          isLabelHidden
          placeholder="Search by name, code or country"
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <AppText variant="caption" color="textTertiary">
          For new spots and sessions. Saved ones keep their currency.
        </AppText>
      </Column>
      <FlashList
        {...SCREEN_LIST_PROPS}
        data={currencies}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name }, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === currencies.length - 1}>
            <ListRow
              title={name}
              value={code}
              isSelected={code === selectedCode}
              onPress={() => selectAction.run(code)}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <Notice
            icon="search-outline"
            title="No currency matches"
            message="Try its three-letter code, like EUR."
          />
        }
        ListFooterComponent={<View style={{ height: insets.bottom }} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
