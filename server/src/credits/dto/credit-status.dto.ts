import { ApiProperty } from '@nestjs/swagger';
import {
  CREDIT_REASONS,
  type CreditEntry,
  type CreditReason,
  type CreditStatus,
} from '../../../../shared/api/credits';

class CreditEntryDto implements CreditEntry {
  @ApiProperty() id!: string;
  @ApiProperty({ description: 'Negative for a charge.' }) amount!: number;
  @ApiProperty({ enum: CREDIT_REASONS }) reason!: CreditReason;
  @ApiProperty({ format: 'date-time' }) createdAt!: string;
}

export class CreditStatusDto implements CreditStatus {
  @ApiProperty() balance!: number;
  @ApiProperty() isModelConfigured!: boolean;
  @ApiProperty({ description: 'What confirming the address would add.' })
  pendingWelcomeCredits!: number;
  @ApiProperty({ type: [CreditEntryDto] }) entries!: CreditEntryDto[];
}
