import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Post,
  UseGuards,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Network } from '../limits/network.decorator';
import { NetworkLimitGuard } from '../limits/network-limit.guard';
import { ProfileDto } from '../users/dto/profile.dto';
import { User } from '../users/entities/user.entity';
import { ConfirmationService } from './confirmation.service';
import { BearerToken } from './decorators/bearer-token.decorator';
import { Caller } from './decorators/caller.decorator';
import { Public } from './decorators/public.decorator';
import { ConfirmationDto } from './dto/confirmation.dto';
import { CredentialsDto } from './dto/credentials.dto';
import { PasswordResetDto, ResetRequestDto } from './dto/password-reset.dto';
import { RegistrationDto } from './dto/registration.dto';
import { SignedInDto } from './dto/signed-in.dto';
import { PasswordResetService } from './password-reset.service';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
@UseGuards(NetworkLimitGuard)
export class AuthController {
  constructor(
    private readonly confirmations: ConfirmationService,
    private readonly resets: PasswordResetService,
    private readonly sessions: SessionsService,
    private readonly signIns: SignInService,
  ) {}

  @Post('register')
  @Public()
  @ApiCreatedResponse({
    type: SignedInDto,
    description: 'Signed in to a new account.',
  })
  register(@Body() form: RegistrationDto) {
    return this.signIns.register(form);
  }

  @Post('login')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SignedInDto, description: 'Signed in.' })
  signIn(@Body() credentials: CredentialsDto, @Network() network: string) {
    return this.signIns.signIn(credentials, network);
  }

  @Post('logout')
  @SkipThrottle()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The token has ended.' })
  signOut(@BearerToken() token: string) {
    return this.sessions.end(token);
  }

  @Post('confirm')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: ProfileDto, description: 'The address is confirmed.' })
  confirm(@Caller() user: User, @Body() { code }: ConfirmationDto) {
    return this.confirmations.confirm(user, code);
  }

  @Post('confirm/resend')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'A code was mailed, unless the address is confirmed.',
  })
  resendConfirmation(@Caller() user: User) {
    return this.confirmations.resend(user);
  }

  @Post('reset/request')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'A code was mailed, if the address has an account.',
  })
  requestReset(@Body() { email }: ResetRequestDto, @Network() network: string) {
    return this.resets.request(email, network);
  }

  @Post('reset')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: SignedInDto,
    description: 'Signed in, and signed out everywhere else.',
  })
  reset(@Body() form: PasswordResetDto, @Network() network: string) {
    return this.resets.reset(form, network);
  }
}
