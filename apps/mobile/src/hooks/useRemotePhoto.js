import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * The load state of an uploaded photo: 'loading', 'loaded' or 'failed'. The native image loader
 * bypasses the HTTP client's token refresh, so the first error is retried with a new access token.
 */
export function useRemotePhoto(photoKey) {
  const { api } = useServices();
  const [status, setStatus] = useState('loading');
  const [source, setSource] = useState(() => api.getPhotoSource(photoKey));
  const [retryCount, setRetryCount] = useState(0);

  const { mutate: reloadPhoto, isPending: isRefreshingToken } = useMutation({
    mutationFn: () => api.refreshAccessToken(),
    onSuccess() {
      setSource(api.getPhotoSource(photoKey));
      setRetryCount(count => count + 1);
      setStatus('loading');
    },
    onError: () => setStatus('failed'),
  });

  function handleError() {
    if (retryCount === 0) {
      reloadPhoto();
    } else {
      setStatus('failed');
    }
  }

  return {
    status,
    retryCount,
    isRefreshingToken,
    reloadPhoto,
    imageProps: { ...source, onLoad: () => setStatus('loaded'), onError: handleError },
  };
}
