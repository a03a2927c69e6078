export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
export const isErrorWithCode = (error: object) => 'code' in error
export const pick = jest.fn(() =>
    Promise.reject({ code: errorCodes.OPERATION_CANCELED }),
)
export const keepLocalCopy = jest.fn()
