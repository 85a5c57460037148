import { assertNoUnexpectedErrors } from '../fakes/fakeLogger';

afterEach(assertNoUnexpectedErrors);
