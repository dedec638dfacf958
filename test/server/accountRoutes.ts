import type {
  AccountProfile,
  ChangeBatch,
  ChangePage,
  Favorite,
  Leaderboard,
  LeaderboardRange,
  LoginRequest,
  LoginResult,
  PushResult,
  Score,
} from '@/api/generated/types.gen';

import { buildErrorReply, type Handler, type Reply, type ServerRequest } from './http';

const EMPTY_BATCH: ChangeBatch = { favorites: [], wrongItems: [] };

export function buildPushReply(result: Partial<PushResult>): Reply<PushResult> {
  return { data: { ...EMPTY_BATCH, overwrittenFavorites: [], rejected: [], ...result } };
}

class FakeAccount {
  /** Each batch is one page of a pull, and a cursor is an index into this list. */
  batches: ChangeBatch[] = [];
  scores: Score[] = [];
  profile: AccountProfile;

  constructor(userId: string) {
    this.profile = { userId, provider: 'google', displayName: `${userId}-nickname` };
  }

  addBatch(batch: Partial<ChangeBatch>) {
    this.batches.push({ ...EMPTY_BATCH, ...batch });
  }

  /** The last version received of each favorite. */
  listFavorites(): Favorite[] {
    const versions = this.batches.flatMap((batch) => batch.favorites);
    return [...new Map(versions.map((favorite) => [favorite.idiomId, favorite])).values()];
  }
}

export class AccountRoutes {
  accountsByToken = new Map<string, FakeAccount>();
  leaderboards: Partial<Record<LeaderboardRange, Leaderboard>> = {};
  private accountsById = new Map<string, FakeAccount>();
  private loginCount = 0;

  handlers: Record<string, Handler> = {
    'POST /auth/login': ({ body }: ServerRequest<LoginRequest>): Reply<LoginResult> => {
      const account = this.getAccount(body.idToken);
      account.profile.provider = body.provider;
      this.loginCount += 1;
      const sessionToken = `session-token-${this.loginCount}`;
      this.accountsByToken.set(sessionToken, account);
      return { data: { ...account.profile, sessionToken } };
    },
    'POST /auth/logout': this.requireSession((_account, request) => {
      this.accountsByToken.delete(getBearerToken(request));
      return { status: 204 };
    }),
    'GET /account': this.requireSession((account) => ({ data: account.profile })),
    'PATCH /account': this.requireSession((account, { body }) => ({
      data: Object.assign(account.profile, body),
    })),
    'DELETE /account': this.requireSession((account, request) => {
      this.accountsById.delete(account.profile.userId);
      this.accountsByToken.delete(getBearerToken(request));
      return { status: 204 };
    }),
    'GET /sync': this.requireSession(({ batches }, { params }): Reply<ChangePage> => {
      const since = Number(params.since);
      const cursor = Math.min(since + 1, batches.length);
      const batch = batches[since] ?? EMPTY_BATCH;
      return { data: { ...batch, cursor, hasMore: cursor < batches.length } };
    }),
    'POST /sync': this.requireSession((account, { body }) => {
      account.addBatch(body);
      return buildPushReply(body);
    }),
    'POST /score': this.requireSession((account, { body }) => {
      account.scores.push(body);
      return { data: body };
    }),
    'GET /leaderboard': this.requireSession(({ profile }, { params }): Reply<Leaderboard> => {
      const me = { rank: null, displayName: profile.displayName, learnedCount: 0 };
      return { data: this.leaderboards[params.range] ?? { entries: [], me, participantCount: 0 } };
    }),
  };

  getAccount(userId: string) {
    if (!this.accountsById.has(userId)) this.accountsById.set(userId, new FakeAccount(userId));
    return this.accountsById.get(userId)!;
  }

  private requireSession(answer: (account: FakeAccount, request: ServerRequest) => Reply): Handler {
    return (request) => {
      const account = this.accountsByToken.get(getBearerToken(request));
      return account ? answer(account, request) : buildErrorReply(401, 'unauthorized');
    };
  }
}

function getBearerToken({ headers }: ServerRequest) {
  return String(headers.Authorization).replace('Bearer ', '');
}
