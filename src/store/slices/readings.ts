import { type UnknownAction, createAction } from '@reduxjs/toolkit'

type Readings = Readonly<Record<string, unknown>>

export const readingsArrived = createAction<Readings>('readings/arrived')

/** Written without Immer, which would walk and freeze every track and outline in the readings. */
const readings = (state: Readings = {}, action: UnknownAction): Readings =>
    readingsArrived.match(action) ? { ...state, ...action.payload } : state

export default readings
