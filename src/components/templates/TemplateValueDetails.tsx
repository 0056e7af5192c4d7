// SKELETON
import type { FC } from 'react';
import type { Photo } from '@/types/photo.types';

interface TemplateValueDetailsProps {
  photo: Photo;
}

export const TemplateValueDetails: FC<TemplateValueDetailsProps> = () => null;
