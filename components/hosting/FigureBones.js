import { Row } from '../ui/Layout';
import { Bone, RowBones } from '../ui/Placeholder';

export const FigureBones = () => (
  <>
    <Row spread gap={null}>
      {['sold', 'gross', 'net'].map((figure) => (
        <Bone key={figure} width="32%" height={72} round="card" />
      ))}
    </Row>
    <Bone height={56} round="card" />
    <Bone height={140} round="card" />
    <RowBones rows={2} picture={64} />
  </>
);
