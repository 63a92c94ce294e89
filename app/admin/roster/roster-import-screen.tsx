import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { SubmitButton } from '@/src/components/forms/SubmitButton';
import { RosterFileGuide } from '@/src/components/roster/RosterFileGuide';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { GradientCard } from '@/src/components/ui/GradientCard';
import { ListSkeleton } from '@/src/components/ui/ListSkeleton';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useRosterFile } from '@/src/hooks/roster/useRosterFile';
import type { StackScreenProps } from '../../navigation/stack';
import { RosterImportFlow } from './roster-import-flow';

export function RosterImportScreen({ navigation }: StackScreenProps<'RosterImport'>) {
  const { file, isLoadingPreview, picking, templateSharing } = useRosterFile();
  const isOnline = useIsOnline();
  const errorMessage = picking.errorMessage ?? file?.fileError;

  if (isLoadingPreview) {
    return (
      <Screen header={<NavigationHeader title="Preview" onBack={navigation.goBack} />}>
        <GradientCard label="Students to add or change" value={undefined} />
        <Banner
          icon="time-outline"
          title="Checking your file"
          message="A big file can take a minute."
        />
        <ListSkeleton />
      </Screen>
    );
  }
  if (file?.preview) {
    return (
      <RosterImportFlow
        fileName={file.name}
        preview={file.preview}
        onChooseFile={picking.run}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <NavigationHeader title="Import roster" onBack={navigation.goBack} />
          {errorMessage && <Banner tone="error" title={file?.name} message={errorMessage} />}
          {!isOnline && !errorMessage && <OfflineBanner />}
        </>
      }
      footer={
        <>
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            isLoading={picking.isRunning}
            onPress={picking.run}
          />
          <SubmitButton
            label="Share the template"
            icon="share-outline"
            variant="secondary"
            isLoading={templateSharing.isRunning}
            errorMessage={templateSharing.errorMessage}
            onPress={templateSharing.run}
          />
        </>
      }
    >
      <RosterFileGuide />
    </Screen>
  );
}
