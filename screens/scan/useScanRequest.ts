import { useEffect } from 'react';
import { useAiRequest } from '../../hooks/useAiRequest';
import {
  failedWith,
  PAYLOAD_TOO_LARGE,
  UNPROCESSABLE_ENTITY,
  UNSUPPORTED_MEDIA_TYPE,
} from '../../services/api';
import type { Photo } from '../../services/device/types';
import { messageOf } from '../../shared/api/failure';
import type { ScanReply, ScanRequest } from '../../shared/api/scan';
import { useScanJob } from './useScanJob';

/** Too large, not an image, and no recipe: sending the same photo again would not help. */
const PHOTO_REFUSAL_STATUSES = [
  PAYLOAD_TOO_LARGE,
  UNSUPPORTED_MEDIA_TYPE,
  UNPROCESSABLE_ENTITY,
];

/** Sends `photo`, and stores the request id and then the outcome in the scan job. */
export function useScanRequest(photo: Photo) {
  const { job, saveJob } = useScanJob();
  const { sendRequest, cancelRequest, isPending, error } = useAiRequest<
    Omit<ScanRequest, 'requestId'>,
    ScanReply
  >('scan');

  useEffect(() => {
    if (PHOTO_REFUSAL_STATUSES.some(status => failedWith(error, status))) {
      saveJob({ status: 'failed', error: messageOf(error) });
    }
  }, [error, saveJob]);

  async function sendPhoto() {
    const reply = await sendRequest(
      { image: photo.base64 },
      {
        storedId: job?.status === 'extracting' ? job.requestId : undefined,
        storeId: requestId => saveJob({ status: 'extracting', requestId }),
      },
    );
    if (reply) {
      const { draft, recipeCount } = reply;
      saveJob({ status: 'review', result: { draft, recipeCount } });
    }
  }

  return { sendPhoto, cancelRequest, isPending, error };
}
