import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/** Draws an RTK Query result. `children` is a function of the data for the current argument. */
export default function QueryState({
  query,
  skeleton = <SkeletonList />,
  isCompact,
  children,
}) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }

  if (query.isError && !query.isFetching) {
    return (
      <ErrorState
        error={query.error}
        isCompact={isCompact}
        onRetry={query.refetch}
      />
    );
  }

  return skeleton;
}
