import {randomInt, randomUUID} from 'node:crypto';

import express, {type Request, type RequestHandler, Router} from 'express';
import type {z} from 'zod';

import type {FuelPoint} from '@/generated';
import {
  zCodeRequest,
  zDiagnosticsRequest,
  zErrorReportRequest,
  zFeedbackRequest,
  zFuelReportRequest,
  zVerifyRequest,
} from '@/generated/zod.gen';

import type {FakeState} from '../fakeHttp/FakeState';
import {FAULT_BODIES} from '../fakeHttp/faults';
import {AERODROMES} from '../sampleData/aerodromes';
import {printSignInCode} from '../testLogins';
import {createFuelResponse} from './fixtures';

interface Account {
  userId: string;
  pendingFuelPoints: Map<string, FuelPoint>;
}

function acceptBody(schema: z.ZodType): RequestHandler {
  return (request, response) => {
    schema.parse(request.body);
    response.sendStatus(204);
  };
}

function readToken(request: Request): string {
  return request.get('authorization')?.replace('Bearer ', '') ?? '';
}

/** Sign-in, reports and fuel. Accounts live in memory, and there are no rate limits. */
export function createAccountRoutes(state: FakeState): Router {
  const accountsByEmail = new Map<string, Account>();
  const emailsByToken = new Map<string, string>();

  function findAccount(request: Request): Account | undefined {
    return accountsByEmail.get(emailsByToken.get(readToken(request)) ?? '');
  }

  const requireAccount: RequestHandler = (request, response, next) => {
    if (findAccount(request)) {
      next();
    } else {
      response.status(401).json(FAULT_BODIES[401]);
    }
  };

  return Router()
    .use(express.json())
    .post('/auth/code', (request, response) => {
      const {email} = zCodeRequest.parse(request.body);
      const code = String(randomInt(100_000, 1_000_000));
      state.recordSignInCode(email, code);
      printSignInCode(email, code);
      response.json({resendAfterSeconds: 30});
    })
    .post('/auth/verify', (request, response) => {
      const body = zVerifyRequest.parse(request.body);
      const email = body.email.toLowerCase();
      if (state.signInCodes.get(email) !== body.code) {
        response.status(400).json({
          code: 'invalid_code',
          message: 'The code is wrong or has expired.',
          field: 'code',
        });
        return;
      }
      const account = accountsByEmail.get(email) ?? {
        userId: randomUUID(),
        pendingFuelPoints: new Map(),
      };
      const token = randomUUID();
      state.signInCodes.delete(email);
      accountsByEmail.set(email, account);
      emailsByToken.set(token, email);
      response.json({token, userId: account.userId, email});
    })
    .delete('/auth/session', requireAccount, (request, response) => {
      emailsByToken.delete(readToken(request));
      response.sendStatus(204);
    })
    .delete('/account', requireAccount, (request, response) => {
      accountsByEmail.delete(emailsByToken.get(readToken(request)) ?? '');
      response.sendStatus(204);
    })
    .get('/fuel', (request, response) => {
      const body = createFuelResponse(Date.now());
      body.fuelPoints.push(
        ...(findAccount(request)?.pendingFuelPoints.values() ?? []),
      );
      response.set('Cache-Control', 'private, no-store').json(body);
    })
    .post('/fuel-reports', requireAccount, (request, response) => {
      const {id, aerodromeId, fuels, note} = zFuelReportRequest.parse(
        request.body,
      );
      findAccount(request)?.pendingFuelPoints.set(id, {
        id,
        aerodromeId,
        aerodromeIcao:
          AERODROMES.find(aerodrome => aerodrome.id === aerodromeId)?.icao ??
          null,
        source: 'PILOT',
        supplierName: null,
        fuels,
        prices: [],
        note: note ?? null,
        status: 'PENDING',
      });
      response.sendStatus(204);
    })
    .post('/error-reports', requireAccount, acceptBody(zErrorReportRequest))
    .post('/feedback', acceptBody(zFeedbackRequest))
    .post('/diagnostics', acceptBody(zDiagnosticsRequest));
}
