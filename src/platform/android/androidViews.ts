import { EngineSurfaceView } from '../../../modules/toolchain';
import type { PlatformViews } from '../preview';
import { WebPreview } from './WebPreview';

export const androidViews: PlatformViews = { EngineSurface: EngineSurfaceView, WebPreview };
