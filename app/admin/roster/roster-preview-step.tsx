import { useState } from 'react';
import { PREVIEW_CATEGORIES, type RosterPreview } from '@skaftin/domain/callables/roster';
import { formatQuantity } from '@skaftin/domain/money';
import { PreviewItemList } from '@/src/components/roster/PreviewItemList';
import { PreviewSummary } from '@/src/components/roster/PreviewSummary';
import { Button } from '@/src/components/ui/Button';
import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';

interface RosterPreviewStepProps {
  fileName: string;
  categories: RosterPreview['categories'];
  onImport: (options: { shouldRemovePlans: boolean }) => void;
  onChooseFile: () => void;
  onClose: () => void;
}

export function RosterPreviewStep({
  fileName,
  categories,
  onImport,
  onChooseFile,
  onClose,
}: RosterPreviewStepProps) {
  const [category, setCategory] = useState(
    PREVIEW_CATEGORIES.find((candidate) => categories[candidate].count > 0) ?? 'new',
  );
  const [shouldRemovePlans, setShouldRemovePlans] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const importCount = categories.new.count + categories.changed.count;

  function handleImport() {
    if (shouldRemovePlans) setIsConfirming(true);
    else onImport({ shouldRemovePlans });
  }

  return (
    <Screen
      layout="list"
      header={
        <NavigationHeader
          title="Preview"
          onBack={onClose}
          action={{
            icon: 'folder-open-outline',
            label: 'Choose another file',
            onPress: onChooseFile,
          }}
        />
      }
      footer={
        <Button
          label={
            importCount > 0 ? `Import ${formatQuantity(importCount, 'student')}` : 'Apply changes'
          }
          isDisabled={importCount === 0 && !shouldRemovePlans}
          disabledReason="This file has nothing to add or change."
          onPress={handleImport}
        />
      }
    >
      <PreviewItemList
        category={category}
        {...categories[category]}
        header={
          <PreviewSummary
            fileName={fileName}
            categories={categories}
            selectedCategory={category}
            shouldRemovePlans={shouldRemovePlans}
            onSelectCategory={setCategory}
            onChangeShouldRemovePlans={setShouldRemovePlans}
          />
        }
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="person-remove-outline"
        title={`Remove the dining plan of ${formatQuantity(categories.absent.count, 'student')}?`}
        message="They aren't in this file. They'll get no more meals or lunch vouchers, but keep what's in their wallets."
        confirmLabel="Import and remove plans"
        onConfirm={() => onImport({ shouldRemovePlans })}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
