import ScreenScrollView from '../../components/view/ScreenScrollView';
import Skeleton from '../../components/view/Skeleton';
import { radii } from '../../styles/layout';
import ProductSection from './ProductSection';
import SectionSkeleton from './SectionSkeleton';

export default function ProductSkeleton() {
  return (
    <ScreenScrollView isPadded={false}>
      <ProductSection>
        <Skeleton height={200} radius={radii.card} />
        <SectionSkeleton />
      </ProductSection>
      <ProductSection>
        <SectionSkeleton />
      </ProductSection>
    </ScreenScrollView>
  );
}
