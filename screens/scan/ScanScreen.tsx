import type { RouteProps } from '../../navigation/types';
import { usePantryIndexPreload } from '../review/usePantryIndexPreload';
import { PickPhotoStep } from './PickPhotoStep';
import { RefusedPhotoStep } from './RefusedPhotoStep';
import { ReviewDraftStep } from './ReviewDraftStep';
import { SendPhotoStep } from './SendPhotoStep';
import { useScanJob } from './useScanJob';

export function ScanScreen({ navigation }: RouteProps<'Scan'>) {
  const { job, photo, createJob, deleteJob } = useScanJob();
  usePantryIndexPreload();

  function openSavedRecipe(recipeId: string) {
    navigation.replace('Recipe', { recipeId });
    deleteJob();
  }

  if (!job || !photo) {
    return <PickPhotoStep onPick={createJob} />;
  }
  const stepProps = { photo, onDiscard: deleteJob };
  if (job.status === 'review') {
    return (
      <ReviewDraftStep
        {...stepProps}
        result={job.result}
        onSaved={openSavedRecipe}
      />
    );
  }
  if (job.status === 'failed') {
    return <RefusedPhotoStep {...stepProps} message={job.error} />;
  }
  return <SendPhotoStep {...stepProps} wasSent={job.status === 'extracting'} />;
}
