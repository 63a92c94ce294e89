import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { size, spacing } from '@/constants/theme';
import { EntryDetailsSheet } from '@/src/components/history/EntryDetailsSheet';
import {
  ALL_FILTER,
  MERCHANT_FILTERS,
  STUDENT_FILTERS,
} from '@/src/components/history/historyFilters';
import { Chip } from '@/src/components/ui/Chip';
import { ChipRow } from '@/src/components/ui/ChipRow';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { TextLink } from '@/src/components/ui/TextLink';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';
import { FilteredHistory } from './filtered-history';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>) {
  const isMerchant = useUser().role === 'merchant';
  const { timezone } = useCampus().settings;
  const [selectedFilter, setSelectedFilter] = useState(ALL_FILTER);
  // The entry outlasts `areDetailsVisible`, so that the sheet keeps its content while it closes.
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry>();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);

  const handleEntryPress = useCallback((entry: HistoryEntry) => {
    setSelectedEntry(entry);
    setAreDetailsVisible(true);
  }, []);

  function handleRefund(paymentId: string) {
    setAreDetailsVisible(false);
    navigation.navigate('Refund', { paymentId });
  }

  const header = (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          History
        </Text>
        {isMerchant && (
          <TextLink label="Statement" onPress={() => navigation.navigate('Statement')} />
        )}
      </View>
      <ChipRow>
        {(isMerchant ? MERCHANT_FILTERS : STUDENT_FILTERS).map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen layout="list" hasTabBar header={header}>
      <FilteredHistory
        key={selectedFilter.label}
        filter={selectedFilter}
        isMerchant={isMerchant}
        onEntryPress={handleEntryPress}
        onHomePress={() => navigation.navigate('Home')}
      />
      {selectedEntry && (
        <EntryDetailsSheet
          isVisible={areDetailsVisible}
          entry={selectedEntry}
          timezone={timezone}
          isMerchant={isMerchant}
          onRefund={isMerchant ? handleRefund : undefined}
          onClose={() => setAreDetailsVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
