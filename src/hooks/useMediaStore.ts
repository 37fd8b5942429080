import {useMemo} from 'react';

import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import {createMediaStore, type MediaStore} from 'src/networking/media';

export function useMediaStore(): MediaStore {
  const backend = useBackend();
  const {files} = useDevice();
  return useMemo(() => createMediaStore(backend, files), [backend, files]);
}
