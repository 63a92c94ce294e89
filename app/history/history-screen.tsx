import { useState } from 'react';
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
import { useSheetItem } from '@/src/components/ui/useSheetItem';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useUser } from '@/src/hooks/session/useUser';
import type { TabScreenProps } from '../navigation/tabs';
import { FilteredHistory } from './filtered-history';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>) {
  const isMerchant = useUser().role === 'merchant';
  const { timezone } = useCampus().settings;
  const [selectedFilter, setSelectedFilter] = useState(ALL_FILTER);
  const details = useSheetItem<HistoryEntry>();

  function handleRefund(paymentId: string) {
    details.closeSheet();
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
        onEntryPress={details.openSheet}
        onHomePress={() => navigation.navigate('Home')}
      />
      {details.item && (
        <EntryDetailsSheet
          isVisible={details.isOpen}
          entry={details.item}
          timezone={timezone}
          isMerchant={isMerchant}
          onRefund={isMerchant ? handleRefund : undefined}
          onClose={details.closeSheet}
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
