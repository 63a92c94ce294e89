import { View } from 'react-native';
import {
  PREVIEW_CATEGORIES,
  type PreviewCategory,
  type RosterPreview,
} from '@skaftin/domain/callables/roster';
import { formatCount, formatQuantity } from '@skaftin/domain/money';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { GradientCard } from '../ui/GradientCard';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { CATEGORY_STYLES } from './previewCategories';

interface PreviewSummaryProps {
  fileName: string;
  categories: RosterPreview['categories'];
  selectedCategory: PreviewCategory;
  shouldRemovePlans: boolean;
  onSelectCategory: (category: PreviewCategory) => void;
  onChangeShouldRemovePlans: (shouldRemovePlans: boolean) => void;
}

export function PreviewSummary({
  fileName,
  categories,
  selectedCategory,
  shouldRemovePlans,
  onSelectCategory,
  onChangeShouldRemovePlans,
}: PreviewSummaryProps) {
  const nonEmptyCategories = PREVIEW_CATEGORIES.filter((name) => categories[name].count > 0);
  return (
    <>
      <GradientCard
        label="Students to add or change"
        value={formatCount(categories.new.count + categories.changed.count)}
        caption={fileName}
      />
      {categories.absent.count > 0 && (
        <ListGroup>
          <SwitchRow
            title="Remove dining plans"
            caption={`From ${formatQuantity(categories.absent.count, 'student')} not in this file`}
            value={shouldRemovePlans}
            onChange={onChangeShouldRemovePlans}
          />
        </ListGroup>
      )}
      <View>
        <ChipRow>
          {nonEmptyCategories.map((category) => (
            <Chip
              key={category}
              label={`${CATEGORY_STYLES[category].label} ${formatCount(categories[category].count)}`}
              isSelected={category === selectedCategory}
              onPress={() => onSelectCategory(category)}
            />
          ))}
        </ChipRow>
        <Text variant="caption" color="textSecondary">
          {CATEGORY_STYLES[selectedCategory].description}
        </Text>
      </View>
    </>
  );
}
