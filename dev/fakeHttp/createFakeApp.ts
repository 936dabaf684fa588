import cors from 'cors';
import express, {type ErrorRequestHandler, type Express, Router} from 'express';
import {ZodError} from 'zod';

import type {FakeState} from './FakeState';
import {createFaultMiddleware, faultsSchema} from './faults';

function createControlRouter(state: FakeState): Router {
  return Router()
    .get('/faults', (_request, response) => {
      response.json(state.faults);
    })
    .put('/faults', express.json({type: '*/*'}), (request, response) => {
      state.faults = faultsSchema.parse(request.body ?? {});
      response.json(state.faults);
    })
    .post('/uup', (_request, response) => {
      state.publishUup();
      response.sendStatus(204);
    })
    .post('/reset', (_request, response) => {
      state.reset();
      response.sendStatus(204);
    })
    .get('/sign-in-codes/:email', (request, response) => {
      response.json({
        code: state.signInCodes.get(request.params.email.toLowerCase()) ?? null,
      });
    });
}

const handleValidationError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (!(error instanceof ZodError)) {
    next(error);
    return;
  }
  const [{path, message}] = error.issues;
  const field = path.join('.') || null;
  response.status(422).json({
    code: 'invalid_field',
    message: field ? `${field}: ${message}` : message,
    field,
  });
};

/** Serves `routes` behind CORS and the fault switches, beside the control routes under `/control`. */
export function createFakeApp(state: FakeState, routes: Router[]): Express {
  return express()
    .use(cors({exposedHeaders: ['ETag', 'X-As-Of-Utc']}))
    .use('/control', createControlRouter(state))
    .use(createFaultMiddleware(() => state.faults))
    .use(routes)
    .use((request, response) => {
      response.status(404).json({
        code: 'not_found',
        message: `No route for ${request.path}`,
        field: null,
      });
    })
    .use(handleValidationError);
}
