import { ApiError } from './apiError';
import { applyFieldErrors } from './fieldErrors';

function createForm() {
  return { getValues: () => ({ label: '', city: '' }), setError: jest.fn() };
}

function buildRefusal(fields: Record<string, string>): ApiError {
  return new ApiError({ code: 'invalid_input', message: 'Check the form.', status: 422, details: { fields } });
}

test("a refusal's field message is set on the field of that name", () => {
  const form = createForm();

  applyFieldErrors(buildRefusal({ city: 'Enter a city.' }), form);

  expect(form.setError.mock.calls).toEqual([
    ['city', { type: 'server', message: 'Enter a city.' }, { shouldFocus: true }],
  ]);
});

test('a refusal that names no field of the form is left to the caller', () => {
  expect(applyFieldErrors(buildRefusal({ lat: 'Too large.' }), createForm())).toBe(false);
});
