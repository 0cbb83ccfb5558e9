import type { ReactElement } from 'react';
import { SkeletonBlock } from '../../components/states/skeletons';

/** A picture, a title and paragraphs, as on the variety and article pages. */
export function PageSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={240} />
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock width="35%" />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={140} />
    </>
  );
}
