import { z } from 'zod';
import { defineMemberRoute } from '../../http/defineRoute.js';
import { centsSchema, idSchema } from '../../http/schemas.js';
import { cartSchema, MAX_CART_LINE_COUNT, quantitySchema } from './cart.schemas.js';
import { confirmCartPrices, dismissCartNotices, setCartAddress } from './changeCart.js';
import { addCartLine, clearCart, removeCartLine, setCartLineQuantity, swapCartLine } from './changeCartLines.js';
import { readCart } from './readCart.js';

const lineParamsSchema = z.object({ productId: idSchema });

export const cartRoutes = [
  defineMemberRoute({
    operationId: 'getCart',
    method: 'get',
    path: '/cart',
    summary: "Returns the cart at today's prices. A line that a policy now blocks becomes a notice.",
    roles: ['buyer'],
    response: cartSchema,
    handle: readCart,
  }),
  defineMemberRoute({
    operationId: 'addCartLine',
    method: 'post',
    path: '/cart/lines',
    summary: "Adds to a product's quantity",
    roles: ['buyer'],
    body: z.object({ productId: idSchema, quantity: quantitySchema }),
    response: cartSchema,
    handle: (context, { body }) => addCartLine(context, body),
  }),
  defineMemberRoute({
    operationId: 'setCartLineQuantity',
    method: 'put',
    path: '/cart/lines/{productId}',
    summary: "Sets a product's quantity, adding the line if needed",
    roles: ['buyer'],
    params: lineParamsSchema,
    body: z.object({ quantity: quantitySchema }),
    response: cartSchema,
    handle: (context, { params, body }) => setCartLineQuantity(context, { ...params, ...body }),
  }),
  defineMemberRoute({
    operationId: 'removeCartLine',
    method: 'delete',
    path: '/cart/lines/{productId}',
    summary: 'Removes a product',
    roles: ['buyer'],
    params: lineParamsSchema,
    response: cartSchema,
    handle: (context, { params }) => removeCartLine(context, params.productId),
  }),
  defineMemberRoute({
    operationId: 'clearCart',
    method: 'delete',
    path: '/cart',
    summary: 'Removes every product',
    roles: ['buyer'],
    response: cartSchema,
    handle: clearCart,
  }),
  defineMemberRoute({
    operationId: 'swapCartLine',
    method: 'post',
    path: '/cart/lines/{productId}/swap',
    summary: "Moves a line's quantity to another product",
    roles: ['buyer'],
    params: lineParamsSchema,
    body: z.object({ replacementProductId: idSchema }),
    response: cartSchema,
    handle: (context, { params, body }) => swapCartLine(context, params.productId, body.replacementProductId),
  }),
  defineMemberRoute({
    operationId: 'setCartAddress',
    method: 'put',
    path: '/cart/address',
    summary: 'Sets the delivery address, whose region prices every screen',
    roles: ['buyer'],
    body: z.object({ addressId: idSchema }),
    response: cartSchema,
    handle: (context, { body }) => setCartAddress(context, body.addressId),
  }),
  defineMemberRoute({
    operationId: 'confirmCartPrices',
    method: 'post',
    path: '/cart/confirm-prices',
    summary: 'Accepts changed prices, as the buyer saw them',
    roles: ['buyer'],
    body: z.object({
      lines: z.array(z.object({ productId: idSchema, unitPriceCents: centsSchema })).max(MAX_CART_LINE_COUNT),
    }),
    response: cartSchema,
    handle: (context, { body }) => confirmCartPrices(context, body.lines),
  }),
  defineMemberRoute({
    operationId: 'dismissCartNotices',
    method: 'delete',
    path: '/cart/notices',
    summary: 'Dismisses the notices about removed lines',
    roles: ['buyer'],
    response: cartSchema,
    handle: dismissCartNotices,
  }),
];
