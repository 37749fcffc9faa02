import type { Category } from '../domain/types';
import { CategoryIcon } from './CategoryIcon';
import { IconTile } from './IconTile';

interface Props {
  category: Category;
  size?: number;
}

export function CategoryTile({ category, size = 44 }: Props) {
  return (
    <IconTile background={`${category}Tint`} size={size}>
      <CategoryIcon category={category} size={Math.round(size / 2)} />
    </IconTile>
  );
}
