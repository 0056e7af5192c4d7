import type { FC } from 'react';

export const ShapeCard: FC<{ shape: unknown; missionId: unknown; onClose: unknown }> = () => null;
