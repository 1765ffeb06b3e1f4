package circles

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/caller"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const (
	maxCirclesPerUser   = 20
	maxMembersPerCircle = 200
)

var (
	guessesPerUser = ratelimit.Rule{Name: "invite_guesses_per_user", Limit: 10, Window: time.Hour}
	guessesPerIP   = ratelimit.Rule{Name: "invite_guesses_per_ip", Limit: 100, Window: time.Hour}
)

var (
	errUnknownInviteCode = apperror.New(apperror.NotFound, "unknown_invite_code",
		"That invite code doesn’t match a circle. Check it, or ask for a new one.")
	errTooManyCircles = apperror.NewLimitExceeded("You’re already in 20 circles. Leave one first.")
	errTooManyMembers = apperror.NewLimitExceeded("That circle is full: it has 200 members.")
)

// JoinCircle adds the caller to the circle whose code is in inviteText, and returns the circle's id.
func (s *Service) JoinCircle(ctx context.Context, inviteText string) (uuid.UUID, error) {
	requestCaller := caller.FromContext(ctx)
	guessCounters := []ratelimit.Counter{guessesPerUser.For(requestCaller.UserID.String()), guessesPerIP.For(requestCaller.IP)}
	if err := s.Limiter.CountAttempt(ctx, guessCounters...); err != nil {
		return uuid.Nil, err
	}

	circleID, err := writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (uuid.UUID, error) {
		circleID, err := lockCircleByInviteCode(ctx, tx, findInviteCodes(inviteText))
		if err != nil {
			return uuid.Nil, err
		}
		return circleID, addActorAsMember(ctx, tx, circleID, store.MemberRoleMember)
	})
	if err != nil {
		return uuid.Nil, err
	}
	return circleID, s.Limiter.RefundAttempt(ctx, guessCounters...)
}

func lockCircleByInviteCode(ctx context.Context, tx *writes.Tx, codes []string) (uuid.UUID, error) {
	circle, err := tx.GetCircleByInviteCode(ctx, codes)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, errUnknownInviteCode
	}
	if err != nil {
		return uuid.Nil, err
	}
	if err := tx.LockScope(ctx, circle.ID); err != nil {
		return uuid.Nil, err
	}
	// The code can have been rotated while this write waited for the lock.
	if circle, err = tx.GetCircle(ctx, circle.ID); err == nil && !slices.Contains(codes, circle.InviteCode) {
		return uuid.Nil, errUnknownInviteCode
	}
	return circle.ID, err
}

// addActorAsMember does nothing for a member. The caller holds the circle's lock.
func addActorAsMember(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, role store.MemberRole) error {
	if err := tx.LockScope(ctx, tx.ActorID); err != nil {
		return err
	}
	circleIDs, err := tx.ListCircleIDsOfUser(ctx, tx.ActorID)
	if err != nil {
		return err
	}
	memberIDs, err := tx.ListUserIDsOfCircle(ctx, circleID)
	switch {
	case err != nil:
		return err
	case slices.Contains(circleIDs, circleID):
		return nil
	case len(circleIDs) >= maxCirclesPerUser:
		return fmt.Errorf("circleCount=%d: %w", len(circleIDs), errTooManyCircles)
	case len(memberIDs) >= maxMembersPerCircle:
		return fmt.Errorf("memberCount=%d: %w", len(memberIDs), errTooManyMembers)
	}

	// A version 7 id is ordered by time, and so breaks a tie in joinedAt.
	member, err := tx.InsertMember(ctx, store.InsertMemberParams{
		ID: uuid.Must(uuid.NewV7()), CircleID: circleID, UserID: tx.ActorID, Role: role, JoinedAt: tx.Now,
	})
	if err != nil {
		return err
	}
	tx.Changes.JoinedMembers = append(tx.Changes.JoinedMembers, member)
	tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, member.UserID)
	return nil
}
