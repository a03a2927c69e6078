import { createContext } from 'react'

/** The height that alert banners take at the top of the window. A dialog leaves it uncovered. */
export const BannerRoomContext = createContext(0)
