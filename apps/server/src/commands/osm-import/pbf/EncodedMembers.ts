import type { PackedField } from './PackedField';
import type { StringTable } from './StringTable';

/** The format's MemberType enum. */
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface RelationMember {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

/** A relation's members as the three lists of the format, which are decoded only when the relation is kept. */
export class EncodedMembers {
  constructor(
    private readonly strings: StringTable,
    private readonly fields: Record<'ids' | 'types' | 'roles', PackedField>,
  ) {}

  decodeMembers(): RelationMember[] {
    const types = this.fields.types.decodeValues();
    const roles = this.fields.roles.decodeValues();
    return this.fields.ids.decodeDeltas().map((id, index) => ({
      type: MEMBER_TYPES[types[index]],
      id,
      role: this.strings.getString(roles[index]),
    }));
  }
}
