import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  FAMILIES,
  type Family,
  type PublishedLine,
  type PublishedSpec,
  type Technique,
  TECHNIQUES,
} from '../../../../shared/api/variations';
import {
  ALLERGENS,
  type Allergen,
  LINE_UNITS,
  type LineUnit,
} from '../../../../shared/records/enums';

class PublishedLineDto implements PublishedLine {
  @ApiProperty()
  name!: string;

  @ApiProperty({ type: Number, nullable: true })
  amount!: number | null;

  @ApiProperty({ type: String, enum: LINE_UNITS })
  unit!: LineUnit;

  @ApiPropertyOptional({
    description: 'Set when amount is null.',
    example: 'top',
  })
  amountText?: string;

  @ApiPropertyOptional({ description: 'Typical for the ingredient.' })
  abv?: number;

  @ApiPropertyOptional({ enum: ALLERGENS, isArray: true })
  allergens?: Allergen[];

  @ApiPropertyOptional()
  isOptional?: boolean;
}

export class PublishedSpecDto implements PublishedSpec {
  @ApiProperty()
  id!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty()
  sourceTitle!: string;

  @ApiProperty({ format: 'uri' })
  sourceUrl!: string;

  @ApiProperty({ type: String, enum: FAMILIES, nullable: true })
  family!: Family | null;

  @ApiProperty()
  glass!: string;

  @ApiProperty({ type: String, enum: TECHNIQUES, nullable: true })
  technique!: Technique | null;

  @ApiProperty()
  dilutionPct!: number;

  @ApiProperty({ type: [PublishedLineDto] })
  lines!: PublishedLineDto[];
}
