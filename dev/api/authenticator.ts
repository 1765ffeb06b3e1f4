import type { SignInResult, User, VerifySignInCodeInput } from '../../src/services/api/types';
import type { RowDraft } from '../../src/sync/rows/row-overlay';
import { createError } from './errors';
import { generateSignInCode, generateToken } from './random-text';
import { DEFAULT_LEAD_BUFFER_MINUTES } from './rules/departure';

function normalizeEmail(email: string): string {
  return email.toLowerCase();
}

/** A code is valid once. Codes and tokens do not expire. */
export class Authenticator {
  private readonly codesByEmail = new Map<string, string>();
  private readonly userIdsByToken = new Map<string, string>();

  constructor(
    private readonly rows: RowDraft,
    private readonly generateId: () => string,
  ) {}

  issueCode(email: string): string {
    const code = generateSignInCode();
    this.codesByEmail.set(normalizeEmail(email), code);
    return code;
  }

  verifyCode(input: VerifySignInCodeInput): SignInResult {
    const email = normalizeEmail(input.email);
    if (this.codesByEmail.get(email) !== input.code) throw createError('invalid_code');
    this.codesByEmail.delete(email);

    const user = this.rows.listRowsBy('users', 'email', email)[0] ?? this.createUser(email, input.timeZone);
    const token = generateToken();
    this.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  /** Throws `unauthorized` for an unknown or revoked `token`, and after its account was deleted. */
  getUserId(token: string): string {
    const user = this.rows.getRow('users', this.userIdsByToken.get(token));
    if (!user) throw createError('unauthorized');
    return user.id;
  }

  revokeToken(token: string): void {
    this.userIdsByToken.delete(token);
  }

  createUser(email: string, timeZone = 'UTC'): User {
    const user: User = {
      id: this.generateId(),
      email,
      displayName: '',
      phone: null,
      timeZone,
      homeAddress: null,
      homeLat: null,
      homeLng: null,
      leadBufferMin: DEFAULT_LEAD_BUFFER_MINUTES,
      notifyPrefs: {},
      uses24HourClock: false,
      createdAt: new Date().toISOString(),
    };
    this.rows.insertRow('users', user);
    return user;
  }
}
