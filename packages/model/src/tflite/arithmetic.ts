// Element-wise float operators, with NumPy's broadcasting rules.
import { applyOperator, createFloatConstant, type Tensor } from './graph';
import type { OperatorName } from './schema';

function broadcastShapes(a: number[], b: number[]): number[] {
  const rank = Math.max(a.length, b.length);
  return Array.from({ length: rank }, (_, axis) =>
    Math.max(a.at(axis - rank) ?? 1, b.at(axis - rank) ?? 1)
  );
}

function defineBinaryOperator(name: OperatorName) {
  return (left: Tensor, operand: Tensor | number): Tensor => {
    const right =
      typeof operand === 'number' ? createFloatConstant([operand]) : operand;
    return applyOperator(name, [left, right], {
      shape: broadcastShapes(left.shape, right.shape),
    });
  };
}

export const add = defineBinaryOperator('ADD');
export const subtract = defineBinaryOperator('SUB');
export const multiply = defineBinaryOperator('MUL');
export const divide = defineBinaryOperator('DIV');
export const clampMin = defineBinaryOperator('MAXIMUM');
const clampMax = defineBinaryOperator('MINIMUM');

/**
 * Goes linearly from 0 at `start` to 1 at `end`, and is flat outside. Lists give
 * one ramp for each index of the last axis.
 */
export function applyRamp(
  input: Tensor,
  start: number | number[],
  end: number | number[]
): Tensor {
  const starts = [start].flat();
  const lengths = [end].flat().map((value, index) => value - starts[index]);
  const progress = divide(
    subtract(input, createFloatConstant(starts)),
    createFloatConstant(lengths)
  );
  return clampMax(clampMin(progress, 0), 1);
}
