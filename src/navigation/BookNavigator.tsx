import type { BookRoutes } from '@vario/types/navigation'
import { stackOf } from './stack-of'

const BookNavigator = stackOf<BookRoutes>({
    FlightBook: [
        'Flight book',
        () => require('@vario/screens/book/FlightBookScreen'),
    ],
    FlightDetail: [
        'Flight',
        () => require('@vario/screens/book/FlightDetailScreen'),
    ],
})

export default BookNavigator
